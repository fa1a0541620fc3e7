import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useServices } from '../../services/useServices';

export function SyncRules(): ReactNode {
  const { displayName } = useServices().healthStore;
  return (
    <Section title="How sync works">
      <ListGroup>
        <ListRow
          icon={RefreshCw}
          title="Updates as the app opens"
          subtitle={`Weights added or deleted in ${displayName} are added or deleted here.`}
        />
        <ListRow
          icon={Pencil}
          title="Your changes come first"
          subtitle="A weigh-in you edit or delete here stays the way you left it."
        />
        <ListRow icon={Lock} title="Read only" subtitle="Nothing is ever written back." />
      </ListGroup>
    </Section>
  );
}
