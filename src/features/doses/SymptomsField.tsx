import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getMinimumGroupWidth, NumberRadioGroup } from '../../components/doses/NumberRadioGroup';
import { FieldError } from '../../components/form/FieldError';
import type { FieldProps } from '../../components/form/useForm';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useVisibleTags } from '../../database/useVisibleRecords';
import {
  formatSeverity,
  getSeverity,
  listSymptomTags,
  replaceSeverity,
  SEVERITY_OPTIONS,
  type LoggedSymptoms,
} from '../../domain/doses/symptoms';
import { useNavigation } from '../../navigation/useNavigation';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

/** With less width at the default text size, the options move below the label. */
const MIN_LABEL_WIDTH = 104;

interface SymptomRowProps extends FieldProps<number | undefined> {
  label: string;
}

interface SymptomsFieldProps extends FieldProps<LoggedSymptoms> {
  /** An archived symptom is listed only if it is among these. */
  storedSymptoms: LoggedSymptoms;
}

function SymptomRow({ label, value, onChange }: SymptomRowProps): ReactNode {
  const styles = useStyles();
  const flexBasis = MIN_LABEL_WIDTH * useTheme().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.label, { flexBasis }]}>
        <Text>{label}</Text>
        <Text preset="caption" color={value === undefined ? 'textMuted' : 'dose'}>
          {formatSeverity(value)}
        </Text>
      </View>
      <View style={styles.options}>
        <NumberRadioGroup
          label={label}
          shape="pill"
          options={SEVERITY_OPTIONS.map((option) => ({
            ...option,
            label: `${label}, ${option.label}`,
          }))}
          value={value}
          onSelect={(severity) => onChange(severity === value ? undefined : severity)}
        />
      </View>
    </View>
  );
}

export function SymptomsField({
  storedSymptoms,
  value,
  onChange,
  error,
}: SymptomsFieldProps): ReactNode {
  const { openModal } = useNavigation();
  const symptomTags = listSymptomTags(useVisibleTags()).filter(
    ({ id, isArchived }) => !isArchived || getSeverity(storedSymptoms, id) !== undefined,
  );

  return (
    <>
      <FieldError message={error} />
      <ListGroup>
        {symptomTags.map(({ id, label }) => (
          <SymptomRow
            key={id}
            label={label}
            value={getSeverity(value, id)}
            onChange={(severity) => onChange(replaceSeverity(value, id, severity))}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="dose"
          title="Add your own"
          onPress={() => openModal({ name: 'tagEditor', category: 'glp1' })}
        />
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // The label takes the free width of a shared line. The options fill a line of their own.
  label: { flexGrow: 100 },
  options: { flexGrow: 1, flexBasis: getMinimumGroupWidth(SEVERITY_OPTIONS.length) },
}));
