export type Action = { label: string; onPress: () => void };

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  disabled?: boolean;
};

export type SelectionProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  label?: string;
};
