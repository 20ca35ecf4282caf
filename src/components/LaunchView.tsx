import {ThemeScope} from '../theme/ThemeScope';
import {Logo} from './Logo';

/** Continues the native launch screen while stored data loads. */
export function LaunchView() {
  return (
    <ThemeScope scheme="dark" className="flex-1 items-center justify-center bg-background">
      <Logo size={96} />
    </ThemeScope>
  );
}
