import Info from 'lucide-react-native/icons/info';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { formatRecordCounts } from '../../components/importPreview/describeRecords';
import { ImportSummary } from '../../components/importPreview/ImportSummary';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useProfile } from '../../database/useJournal';
import type { ImportPreview } from '../../domain/import/buildImportPreview';
import { useFormatter } from '../../services/useFormatter';
import { ConversionRow } from './ConversionRow';
import { listConversions } from './listConversions';
import { OmissionSection } from './OmissionSection';
import { StepHeader } from './StepHeader';
import type { LoadedFile } from './useFileImport';

interface PreviewStepProps {
  file: LoadedFile;
  preview: ImportPreview;
  isBusy: boolean;
  onEditMapping: () => void;
  onConfirm: () => void;
  onChooseFile: () => void;
  onBack: () => void;
}

export function PreviewStep({
  file,
  preview,
  isBusy,
  onEditMapping,
  onConfirm,
  onChooseFile,
  onBack,
}: PreviewStepProps): ReactNode {
  const formatter = useFormatter();
  const { glp1Mode } = useProfile();
  const conversions = listConversions(file.mapping, preview, formatter);
  const hasNewRecords = preview.weighIns.length + preview.injections.length > 0;
  const action = hasNewRecords
    ? { label: `Import ${formatRecordCounts(preview, formatter)}`, onPress: onConfirm }
    : { label: 'Choose another file', onPress: onChooseFile };

  return (
    <Screen header={<StepHeader onBack={onBack} />} footer={<Button {...action} isBusy={isBusy} />}>
      <ImportSummary
        sourceName={file.fileName}
        records={preview}
        errorCount={preview.rowErrors.length}
      />
      {!hasNewRecords && preview.duplicateCount > 0 && (
        <Notice icon={Info} tone="primary" message="These entries are already in your journal." />
      )}
      {!glp1Mode && preview.injections.length > 0 && (
        <Notice
          icon={Syringe}
          tone="dose"
          message="This file has shots, so importing it turns on GLP‑1 mode."
        />
      )}
      {conversions.length > 0 ? (
        <Section
          title="How the file was read"
          action={{ label: 'Change', accessibilityLabel: 'Change columns', onPress: onEditMapping }}
        >
          <ListGroup>
            {conversions.map((conversion) => (
              <ConversionRow key={conversion.label} {...conversion} />
            ))}
          </ListGroup>
        </Section>
      ) : (
        <Notice
          icon={Info}
          message="No row has a date and a weight that could be read. Check the columns and the unit."
          action={{ label: 'Change columns', onPress: onEditMapping }}
        />
      )}
      <OmissionSection preview={preview} />
    </Screen>
  );
}
