import { useTranslation } from 'react-i18next';

import { METRES_PER_FOOT, type UnitSystem } from '@/i18n/format';
import type { NumberRange } from '@/lib/numbers';

import { IntegerField } from './IntegerField';

const RADIUS_UNITS = {
  km: { name: 'm', metresPerUnit: 1, presets: [50, 100, 200, 500] },
  mi: {
    name: 'ft',
    metresPerUnit: METRES_PER_FOOT,
    presets: [200, 400, 800, 1450],
  },
} as const;

type Props = {
  initialRadiusM: number;
  rangeM: NumberRange;
  units: UnitSystem;
  /** Receives null while the text is invalid. */
  onChange(radiusM: number | null): void;
};

/** Edited in metres or feet, reported in whole metres. */
export function RadiusField({
  initialRadiusM,
  rangeM,
  units,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const { name, metresPerUnit, presets } = RADIUS_UNITS[units];
  const convertFromMetres = (lengthM: number) =>
    Math.round(lengthM / metresPerUnit);
  return (
    <IntegerField
      label={t(`common.radius.${name}`)}
      initialValue={convertFromMetres(initialRadiusM)}
      range={{
        min: convertFromMetres(rangeM.min),
        max: convertFromMetres(rangeM.max),
      }}
      presets={presets}
      formatPreset={value => t(`units.${name}`, { value })}
      onChange={value =>
        onChange(value === null ? null : Math.round(value * metresPerUnit))
      }
    />
  );
}
