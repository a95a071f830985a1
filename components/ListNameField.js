import { NAME_MAX_CHARS } from '../constants/limits';
import { ERROR_MESSAGES } from '../constants/messages';
import TextField from './TextField';

export default function ListNameField({ value, ...props }) {
  const error = value.trim() ? null : ERROR_MESSAGES['name-missing'];
  return (
    <TextField
      label="List name"
      value={value}
      error={error}
      maxLength={NAME_MAX_CHARS}
      enterKeyHint="done"
      {...props}
    />
  );
}
