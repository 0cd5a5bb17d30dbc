import type { StaticScreenProps } from '@react-navigation/native';

/** The props of a form screen, which edits the record with this id or else adds one. */
export type RecordScreenProps = StaticScreenProps<{ id?: string } | undefined>;

/** The same, for a record that an imported file may name before it exists. */
export type NamedRecordScreenProps = StaticScreenProps<{ id?: string; name?: string } | undefined>;
