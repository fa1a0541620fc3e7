import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { DisclaimerCard } from '../../components/DisclaimerCard';
import { InfoCard } from '../../components/InfoCard';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useProfile } from '../../database/useJournal';
import { toEpochDay } from '../../domain/dates/epochDay';
import { useFormatter } from '../../services/useFormatter';

export function DisclaimerScreen(): ReactNode {
  const { formatDateWithYear } = useFormatter();
  const acceptedDay = toEpochDay(useProfile().disclaimerAcceptedAt);

  return (
    <Screen header={<ModalHeader title="Disclaimer and privacy" />}>
      <DisclaimerCard />
      <InfoCard
        icon={Lock}
        title="Only on this phone"
        message="There is no account, no tracking and no network connection. Nobody else can see your journal, including the people who make this app."
      />
      <InfoCard
        icon={Images}
        title="Photos are linked, not copied"
        message="They stay in your photo library. If you delete one there, the journal keeps the weigh-in and lets you link another."
      />
      <InfoCard
        icon={Smartphone}
        title="Moving to a new phone"
        message="Your journal is left out of iCloud and Google backups. Make an encrypted backup in Settings, and restore it on the new phone."
      />
      <Text preset="caption" color="textMuted" align="center">
        You accepted the disclaimer on {formatDateWithYear(acceptedDay)}.{'\n'}
        Set in Fraunces and Inter, under the SIL Open Font License.
      </Text>
    </Screen>
  );
}
