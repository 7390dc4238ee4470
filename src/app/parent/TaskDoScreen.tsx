export function TaskDoScreen() {
  return null;
}
