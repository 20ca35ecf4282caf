import {Keypad} from '../../../components/Keypad';
import {useLayout} from '../../../hooks/useLayout';

export function AmountKeypad({digits, onChange}: {digits: string; onChange: (digits: string) => void}) {
  const {isPhone} = useLayout();
  return <Keypad digits={digits} onChange={onChange} keyHeight={isPhone ? 52 : 64} />;
}
