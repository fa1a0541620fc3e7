import { FlashList } from '@shopify/flash-list';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OmissionRow } from '../../components/importPreview/OmissionRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/SheetHost';
import type { ImportPreview } from '../../domain/import/buildImportPreview';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { RowErrorItem } from './RowErrorItem';

const MAX_INLINE_ERROR_COUNT = 5;

/** Lists the rows, values and columns that are not imported. */
export function OmissionSection({ preview }: { preview: ImportPreview }): ReactNode {
  const { formatCount } = useFormatter();
  const showSheet = useSheet();
  const { rowErrors, invalidCompositionCount, unreadColumnTitles } = preview;
  if (rowErrors.length + invalidCompositionCount + unreadColumnTitles.length === 0) {
    return null;
  }

  const errorCountText = formatCount(rowErrors.length, 'error');
  function showAllErrors(): Promise<unknown> {
    return showSheet((closeSheet) => (
      <Sheet title={errorCountText} isScrollable={false} onDismiss={closeSheet}>
        <FlashList
          tabIndex={0}
          data={rowErrors}
          renderItem={({ item }) => <RowErrorItem {...item} />}
          contentContainerStyle={styles.errorList}
        />
      </Sheet>
    ));
  }

  return (
    <Section title="Will be left out">
      <ListGroup>
        {rowErrors.slice(0, MAX_INLINE_ERROR_COUNT).map((rowError, index) => (
          <RowErrorItem key={index} {...rowError} />
        ))}
        {rowErrors.length > MAX_INLINE_ERROR_COUNT && (
          <ListRow title={`See all ${errorCountText}`} onPress={showAllErrors} />
        )}
        {invalidCompositionCount > 0 && (
          <OmissionRow
            icon={Percent}
            title={`Body fat or lean mass in ${formatCount(invalidCompositionCount, 'row').replace(' ', '\u00a0')}`}
            message="The value is out of range or unclear. The weight is still imported."
          />
        )}
        {unreadColumnTitles.length > 0 && (
          <OmissionRow
            icon={Columns3}
            title={formatCount(unreadColumnTitles.length, 'other column')}
            message={unreadColumnTitles.join(', ')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  errorList: { paddingHorizontal: SPACING.xl },
});
