import { AppText } from '../../../components/AppText';

export function PanelHint({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="secondaryLabelColor" isCentered>
      {text}
    </AppText>
  );
}
