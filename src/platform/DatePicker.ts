/** A modal date picker, shown while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  onChange: (date: string) => void;
  onCancel: () => void;
}
