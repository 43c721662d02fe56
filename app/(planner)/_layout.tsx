import { Stack } from 'expo-router';

// No screen is a native modal, because the gate must be able to cover each one.
export default function PlannerLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
