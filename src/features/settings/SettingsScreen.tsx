import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { TabHeader } from '../../components/TabHeader';
import { useProfileUpdate } from '../../components/useProfileUpdate';
import { useProfile } from '../../database/useJournal';
import { useNavigation } from '../../navigation/useNavigation';
import { JournalRows } from './JournalRows';

/** What other features contribute. */
interface SettingsScreenProps {
  banner: ReactNode;
  journalRows: ReactNode;
  /** Shown only in GLP-1 mode. */
  medicationRows: ReactNode;
  dataRows: ReactNode;
}

export function SettingsScreen(slots: SettingsScreenProps): ReactNode {
  const profile = useProfile();
  const saveProfile = useProfileUpdate();
  const { openModal } = useNavigation();

  return (
    <Screen header={<TabHeader title="Settings" />}>
      {slots.banner}
      <Section title="Journal">
        <ListGroup>
          <JournalRows />
          {slots.journalRows}
        </ListGroup>
      </Section>
      <Section title="Medication">
        <ListGroup>
          <SwitchRow
            icon={Syringe}
            tone="dose"
            title="GLP-1 mode"
            isOn={profile.glp1Mode}
            onToggle={(glp1Mode) => saveProfile({ glp1Mode })}
          />
          {profile.glp1Mode && slots.medicationRows}
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>{slots.dataRows}</ListGroup>
      </Section>
      <Section title="About">
        <ListGroup>
          <ListRow
            icon={Stethoscope}
            tone="neutral"
            title="Disclaimer and privacy"
            onPress={() => openModal({ name: 'disclaimer' })}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
