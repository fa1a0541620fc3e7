import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DatedRecordList } from '../../components/doses/DatedRecordList';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { getInjectionDay } from '../../domain/records/injection';
import { useNavigation } from '../../navigation/useNavigation';
import { InjectionListRow } from './InjectionListRow';

export function InjectionListScreen(): ReactNode {
  const { openModal } = useNavigation();
  const injections = useMedicationRecords('injections');
  const openEditor = (): void => openModal({ name: 'injectionEditor' });
  const addButton = <IconButton icon={Plus} label="Add a shot" onPress={openEditor} />;

  return (
    <Screen isScrollable={false} header={<ModalHeader title="All shots" action={addButton} />}>
      <DatedRecordList
        records={injections}
        getDay={getInjectionDay}
        renderRecord={(injection) => <InjectionListRow injection={injection} />}
        emptyState={
          <EmptyState
            illustration={<IconBadge icon={Syringe} tone="dose" size={64} />}
            title="No shots yet"
            message="Every shot you log is listed here."
          >
            <Button label="Log shot" variant="dose" onPress={openEditor} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
