import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { DrugRow } from '../../components/doses/DrugRow';
import { EditorScreen } from '../../components/form/EditorScreen';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { ModalProps } from '../../navigation/routes';
import { PlanDateRow } from './PlanDateRow';
import { StepsField } from './StepsField';
import { useTaperPlanEditor } from './useTaperPlanEditor';

export function TaperPlanEditor({ planId }: ModalProps<'taperPlanEditor'>): ReactNode {
  const { form, isCancelled, deletion } = useTaperPlanEditor(planId);
  return (
    <EditorScreen
      title={deletion ? 'Edit taper plan' : 'New taper plan'}
      tone="dose"
      form={form}
      deletion={deletion}
    >
      {isCancelled && (
        <Notice
          icon={RotateCcw}
          tone="dose"
          message="Saving puts this cancelled plan back in effect."
        />
      )}
      <ListGroup>
        <DrugRow {...form.getFieldProps('drug')} />
      </ListGroup>
      <StepsField {...form.getFieldProps('steps')} />
      <ListGroup>
        <PlanDateRow
          title="Stop date"
          previousDate={form.values.steps.at(-1)?.startDate}
          {...form.getFieldProps('stopDate')}
        />
      </ListGroup>
      <Text preset="detail" color="textMuted">
        Enter the plan you made with your provider. You can change it at any time.
      </Text>
    </EditorScreen>
  );
}
