import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { useNavigation } from '../../navigation/useNavigation';
import { InjectionListRow } from './InjectionListRow';

const ROW_COUNT = 3;

export function RecentInjections(): ReactNode {
  const { openModal } = useNavigation();
  const recentInjections = useMedicationRecords('injections').slice(-ROW_COUNT).reverse();
  const listAction = {
    label: 'See all',
    accessibilityLabel: 'See all shots',
    onPress: () => openModal({ name: 'injectionList' }),
  };

  return (
    <Section title="Recent shots" action={listAction}>
      <ListGroup>
        {recentInjections.map((injection) => (
          <InjectionListRow key={injection.id} needsMonth injection={injection} />
        ))}
      </ListGroup>
    </Section>
  );
}
