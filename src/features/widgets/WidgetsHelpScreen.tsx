import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useProfileUpdate } from '../../components/useProfileUpdate';
import { useProfile } from '../../database/useJournal';
import { useServices } from '../../services/useServices';
import { HomeScreenPreview } from './HomeScreenPreview';
import { LockScreenPreview } from './LockScreenPreview';
import { SetupSteps } from './SetupSteps';
import { usePreviewContent } from './usePreviewContent';
import { useWidgetUpdates } from './useWidgetUpdates';

const HOME_SCREEN_STEPS = {
  ios: [
    'Touch and hold an empty spot on your home screen.',
    'In the top corner, tap +, or Edit and then Add Widget.',
    'Choose Weight Journal, pick a widget and tap Add Widget.',
  ],
  android: [
    'Touch and hold an empty spot on your home screen.',
    'Tap Widgets, then Weight Journal.',
    'Touch and hold a widget, and drag it into place.',
  ],
};

const LOCK_SCREEN_STEPS = [
  'Touch and hold your lock screen, then tap Customize.',
  'Tap Add Widgets, then choose Weight Journal from the list.',
];

export function WidgetsHelpScreen(): ReactNode {
  const { platform } = useServices().widgets;
  const { hideWeightInWidgets } = useProfile();
  const { hasFailed, retryUpdate } = useWidgetUpdates();
  const saveProfile = useProfileUpdate();
  const content = usePreviewContent();

  return (
    <Screen header={<ModalHeader title="Widgets" />}>
      {hasFailed && (
        <Notice
          icon={CircleAlert}
          title="Couldn’t update your widgets"
          message="They still show what they showed before. Your journal is safe. Check that this phone has free storage."
          action={{ label: 'Try again', onPress: retryUpdate }}
        />
      )}
      <HomeScreenPreview content={content} />
      <ListGroup>
        <SwitchRow
          title="Hide weight in widgets"
          subtitle="Show only the change"
          isOn={hideWeightInWidgets}
          onToggle={(isOn) => saveProfile({ hideWeightInWidgets: isOn })}
        />
      </ListGroup>
      <Section title="Add to your home screen">
        <SetupSteps steps={HOME_SCREEN_STEPS[platform]} />
      </Section>
      {platform === 'ios' && (
        <Section title="Add to your lock screen">
          <LockScreenPreview content={content} />
          <SetupSteps steps={LOCK_SCREEN_STEPS} />
          <Text preset="detail" color="textMuted">
            To hide these until you unlock, turn off Lock Screen Widgets in your phone’s passcode
            settings.
          </Text>
        </Section>
      )}
    </Screen>
  );
}
