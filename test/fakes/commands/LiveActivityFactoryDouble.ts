type ActivityContent = { props: Record<string, unknown>; staleDate?: Date };

/** Follows expo-widgets' LiveActivityFactory.swift and LiveActivity.swift. */
export class LiveActivityFactoryDouble {
  readonly activities = new Set<ActivityContent>();
  /** False in the background, and when the user has turned Live Activities off. */
  canStart = true;

  start(props: ActivityContent['props'], _url?: string, staleDate?: Date): void {
    if (!this.canStart) throw new Error('Failed to start Live Activity');
    this.activities.add({ props, staleDate });
  }

  getInstances() {
    return [...this.activities].map((activity) => ({
      update: async (props: ActivityContent['props'], staleDate?: Date) => {
        await Promise.resolve();
        Object.assign(activity, { props, staleDate });
      },
      end: async () => {
        await Promise.resolve();
        this.activities.delete(activity);
      },
    }));
  }
}
