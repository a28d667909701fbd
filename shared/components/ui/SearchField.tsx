import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & { onChangeText: (text: string) => void; busy?: boolean };

export function SearchField({ busy = false, ...props }: Props) {
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      prefix={busy ? <Spinner label="Searching" /> : <Icon name="search" size={20} tone="quiet" />}
      suffix={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear"
            tone="quiet"
            onPress={() => props.onChangeText('')}
            className="-mr-3"
          />
        )
      }
      {...props}
    />
  );
}
