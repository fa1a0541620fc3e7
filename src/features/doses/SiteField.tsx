import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { FieldProps } from '../../components/form/useForm';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { listSiteUsages } from '../../domain/doses/listSiteUsages';
import { useFormatter } from '../../services/useFormatter';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { InitialInjection } from './injectionForm';

interface SiteTileProps extends FieldProps<string> {
  site: string;
  detail: string;
  isLeastRecent?: boolean;
}

/** Pressing the selected tile clears the site, which is optional. */
function SiteTile({ site, detail, isLeastRecent, value, onChange }: SiteTileProps): ReactNode {
  const styles = useStyles();
  const isSelected = site === value;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[site, detail, isLeastRecent && 'least recent'].filter(Boolean).join(', ')}
      onPress={() => onChange(isSelected ? '' : site)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={styles.text}>
        <Text preset="bodyStrong" color={isSelected ? 'dose' : 'text'} maxScale={1.3}>
          {site}
        </Text>
        <Text preset="caption" color="textMuted" maxScale={1.4}>
          {detail}
        </Text>
      </View>
      {isLeastRecent && (
        <View style={styles.badge}>
          <Text preset="caption" color="dose" maxScale={1.2}>
            Least recent
          </Text>
        </View>
      )}
      {isSelected && <Icon icon={CircleCheck} color="dose" />}
    </Touchable>
  );
}

export function SiteField({
  initialInjection: { id: editedId, site: storedSite },
  ...field
}: FieldProps<string> & { initialInjection: InitialInjection }): ReactNode {
  const styles = useStyles();
  const { formatElapsedDays } = useFormatter();
  const injections = useMedicationRecords('injections');
  const usages = useMemo(
    () => listSiteUsages(injections.filter(({ id }) => id !== editedId)),
    [editedId, injections],
  );
  const hasImportedSite =
    storedSite !== undefined && usages.every(({ site }) => site !== storedSite);

  return (
    <Section title="Site">
      <View role="radiogroup" aria-label="Site" style={styles.grid}>
        {usages.map(({ site, lastUsedDay, isLeastRecent }) => (
          <SiteTile
            key={site}
            site={site}
            detail={lastUsedDay === undefined ? 'Not used yet' : formatElapsedDays(lastUsedDay)}
            isLeastRecent={isLeastRecent}
            {...field}
          />
        ))}
        {hasImportedSite && <SiteTile site={storedSite} detail="As imported" {...field} />}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.dose, backgroundColor: colors.doseMuted },
  text: { flex: 1 },
  badge: {
    position: 'absolute',
    top: -9,
    right: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.dose,
    backgroundColor: colors.surface,
  },
}));
