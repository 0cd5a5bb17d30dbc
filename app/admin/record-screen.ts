import type { StaticScreenProps } from '@react-navigation/native';

/** The props of a form screen, which edits the record with this id or else adds one. */
export type RecordScreenProps = StaticScreenProps<{ id?: string } | undefined>;
