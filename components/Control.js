import { Pressable } from 'react-native';

/** The base of everything that can be tapped: a role, a label, a 44 dp target and a pressed state. */
export default function Control({ role = 'button', label, isDisabled = false, className = '', ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      className={`min-h-11 min-w-11 ${isDisabled ? 'opacity-45' : 'active:opacity-70'} ${className}`}
      {...props}
    />
  );
}
