import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/SheetHost';
import type { ModalRoute } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';

export function AddMenuButton(): ReactNode {
  const showSheet = useSheet();
  const { openModal } = useNavigation();

  async function chooseEditor(): Promise<void> {
    const route = await showSheet<ModalRoute>((closeSheet) => (
      <Sheet title="Add to your journal" onDismiss={closeSheet}>
        <ListGroup>
          <ListRow
            icon={Scale}
            title="Add weigh-in"
            subtitle="For today or any earlier day"
            onPress={() => closeSheet({ name: 'weighInEditor' })}
          />
          <ListRow
            icon={BookOpen}
            title="Start a new chapter"
            subtitle="Give this stretch its own name"
            onPress={() => closeSheet({ name: 'chapterEditor' })}
          />
        </ListGroup>
      </Sheet>
    ));
    if (route) {
      openModal(route);
    }
  }
  return <IconButton icon={Plus} label="Add" onPress={chooseEditor} />;
}
