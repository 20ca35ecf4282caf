import {Children, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {Card} from '../Card';
import {SectionLabel} from '../SectionLabel';

const COLUMN_CLASS = 'w-full max-w-[680px] self-center';

interface FormLayoutProps {
  /** The error banner and the main action, which stay visible below the fields. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling column of limited width. */
export function FormLayout({footer, children}: FormLayoutProps) {
  return (
    <View className="flex-1">
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className={`${COLUMN_CLASS} gap-5 pb-6`}>{children}</View>
      </ScrollView>
      {footer && <View className={`${COLUMN_CLASS} gap-2 pb-4 pt-3`}>{footer}</View>}
    </View>
  );
}

export function FormSection({title, children}: {title: string; children: ReactNode}) {
  return (
    <View className="gap-2">
      <SectionLabel label={title} />
      <Card className="gap-4 p-4">{children}</Card>
    </View>
  );
}

/** Puts fields side by side on a tablet, and stacks them on a phone. */
export function FieldRow({children}: {children: ReactNode}) {
  const {isPhone} = useLayout();
  return (
    <View className={isPhone ? 'gap-4' : 'flex-row gap-4'}>
      {Children.map(children, child => child && <View className={isPhone ? '' : 'flex-1'}>{child}</View>)}
    </View>
  );
}
