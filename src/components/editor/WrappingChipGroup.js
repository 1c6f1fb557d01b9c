import { MultipleChipGroup } from '../ui/Chip';

/** One of `options`, in rows that wrap: a row that scrolls could hide the current choice. */
export function WrappingChipGroup({ options, value, onChange }) {
  return (
    <MultipleChipGroup
      options={options.map((option) => ({ ...option, role: 'radio' }))}
      values={[value]}
      onChange={(values) => onChange(values.length > 0 ? values.at(-1) : value)}
    />
  );
}
