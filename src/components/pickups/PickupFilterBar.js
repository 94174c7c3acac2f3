import { useTranslation } from 'react-i18next';

import ChipRow from '../ChipRow';
import PillChip from '../PillChip';

const STATUS_FILTERS = ['all', 'pending', 'handed'];

export default function PickupFilterBar({ statusFilter, counts, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {STATUS_FILTERS.map((filter) => (
        <PillChip
          key={filter}
          label={t(`pickups.filters.${filter}`, { pickupCount: counts[filter] })}
          isSelected={filter === statusFilter}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
