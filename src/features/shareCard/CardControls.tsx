import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import type { CardTheme } from '../../domain/shareCard/cardTypes';
import { useFormatter } from '../../services/useFormatter';
import { SubjectRows } from './SubjectRows';
import type { ShareCard } from './useShareCard';

const THEME_OPTIONS: readonly Option<CardTheme>[] = [
  { value: 'wellness', label: 'Wellness' },
  { value: 'journal', label: 'Journal' },
  { value: 'glp1', label: 'GLP-1' },
];

interface CardControlsProps {
  card: ShareCard;
}

function ThemeControl({ card }: CardControlsProps): ReactNode {
  if (card.summary.isAboutMedication) {
    return <Notice icon={Syringe} tone="dose" message="This milestone uses the GLP-1 theme." />;
  }
  const { glp1Mode } = card.source.profile;
  return (
    <SegmentedControl
      label="Theme"
      options={THEME_OPTIONS.filter(({ value }) => glp1Mode || value !== 'glp1')}
      value={card.options.theme}
      onChange={(theme) => card.updateOptions({ theme })}
    />
  );
}

function PhotoRow({ card }: CardControlsProps): ReactNode {
  const { formatCount } = useFormatter();
  const { photos } = card.summary;
  if (photos.length === 0) {
    return <ListRow title="Photo" value="None for this card" />;
  }
  const missingCount = photos.filter(card.source.isPhotoMissing).length;
  return (
    <SwitchRow
      title={photos.length === 1 ? 'Show photo' : 'Show photos'}
      subtitle={
        missingCount > 0 ? `${formatCount(missingCount, 'photo')} couldn’t be loaded` : undefined
      }
      isOn={card.options.hasPhoto}
      onToggle={(hasPhoto) => card.updateOptions({ hasPhoto })}
    />
  );
}

export function CardControls({ card }: CardControlsProps): ReactNode {
  const { options, updateOptions } = card;
  return (
    <>
      <ThemeControl card={card} />
      <ListGroup>
        <SubjectRows card={card} />
        {card.summary.exactWeightsKg.length > 0 && (
          <SwitchRow
            title="Show exact weight"
            isOn={options.hasExactWeight}
            onToggle={(hasExactWeight) => updateOptions({ hasExactWeight })}
          />
        )}
        <PhotoRow card={card} />
        <SwitchRow
          title="Show app name"
          isOn={options.hasBranding}
          onToggle={(hasBranding) => updateOptions({ hasBranding })}
        />
      </ListGroup>
    </>
  );
}
