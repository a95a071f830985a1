import AppText from './AppText';

export default function SheetTitle({ children }) {
  return (
    <AppText variant="title" role="heading">
      {children}
    </AppText>
  );
}
