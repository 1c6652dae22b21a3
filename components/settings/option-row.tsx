import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/list';
import { OptionSheet } from '@/components/ui/sheet';

interface OptionRowProps<Value> {
  title: string;
  leading: ReactNode;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting that shows its value and opens a sheet of options. */
export function OptionRow<Value>({ leading, ...props }: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find((option) => option.value === props.value)?.label;
  return (
    <>
      <ListRow leading={leading} title={props.title} subtitle={label} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
