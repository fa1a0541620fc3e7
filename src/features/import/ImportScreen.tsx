import FilePlus from 'lucide-react-native/icons/file-plus';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ImportResultScreen } from '../../components/importPreview/ImportResultScreen';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { ModalProps } from '../../navigation/routes';
import { useCurrentModal } from '../../navigation/useNavigation';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { SourceStep } from './SourceStep';
import { useFileImport } from './useFileImport';

export function ImportScreen({ opensFilePicker }: ModalProps<'import'>): ReactNode {
  const { closeModal } = useCurrentModal();
  const fileImport = useFileImport();
  const { step, progress, chooseFile, showPreviousStep } = fileImport;

  const openFilePicker = useEffectEvent(chooseFile);
  useEffect(() => {
    if (opensFilePicker) {
      void openFilePicker();
    }
  }, [opensFilePicker]);

  if (progress) {
    return <ProgressStep {...progress} />;
  }
  switch (step.name) {
    case 'source':
      return <SourceStep refusal={step.refusal} onChooseFile={chooseFile} />;
    case 'mapping':
      return (
        <MappingStep
          file={step.file}
          onSubmit={(mapping) => fileImport.applyMapping({ ...step.file, mapping })}
          onBack={showPreviousStep}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          file={step.file}
          preview={step.preview}
          isBusy={fileImport.isBusy}
          onEditMapping={() => fileImport.editMapping(step.file)}
          onConfirm={() => fileImport.confirmImport(step.preview)}
          onChooseFile={chooseFile}
          onBack={showPreviousStep}
        />
      );
    case 'result':
      return (
        <ImportResultScreen
          records={step.changes}
          onUndo={() => fileImport.revertImport(step.changes)}
          onDone={closeModal}
        >
          <ListGroup>
            <ListRow
              icon={FilePlus}
              title="Import another file"
              subtitle="Some exports come in many parts"
              onPress={chooseFile}
            />
          </ListGroup>
        </ImportResultScreen>
      );
  }
}
