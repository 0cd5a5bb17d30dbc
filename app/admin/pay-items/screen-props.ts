import type { StaticScreenProps } from '@react-navigation/native';
import type { PayStateCode } from '@/shared/api/pay-states';

export type PayItemListProps = StaticScreenProps<{ state?: PayStateCode } | undefined>;

/** The form of the record with this id, or else of a new one, which can start with its employee. */
export type PayItemScreenProps = StaticScreenProps<{ id?: string; employeeId?: string } | undefined>;
