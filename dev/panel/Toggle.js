export default function Toggle({ label, type = 'checkbox', isOn, onChange }) {
  return (
    <label>
      <input type={type} checked={isOn} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}
