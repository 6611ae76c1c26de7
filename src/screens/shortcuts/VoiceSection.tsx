import { useTranslation } from 'react-i18next';

import { ICONS, type IconSymbol } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';

const START_ICON: IconSymbol = { ios: 'record.circle', android: 'radio_button_checked' };
const STOP_ICON: IconSymbol = { ios: 'stop.circle', android: 'stop_circle' };

export type VoiceTopic = 'siri' | 'assistant';

type Props = { topic: VoiceTopic };

export function VoiceSection({ topic }: Props) {
  const { t } = useTranslation('handsFree');
  return (
    <ListSection title={t(`help.${topic}.title`)} footer={t(`help.${topic}.footer`)}>
      <ListRow icon={ICONS.save} label={t(`help.${topic}.save`)} />
      <ListRow icon={START_ICON} label={t(`help.${topic}.start`)} />
      <ListRow icon={STOP_ICON} label={t(`help.${topic}.stop`)} />
    </ListSection>
  );
}
