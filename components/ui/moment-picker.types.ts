export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A calendar date or a clock time, by `mode`. */
  value: string | null;
  onChange: (value: string | null) => void;
  invalid?: boolean;
}
