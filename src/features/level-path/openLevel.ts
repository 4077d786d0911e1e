import { router } from 'expo-router';

export function openLevel(level: number): void {
  router.navigate({ pathname: '/levels/[level]', params: { level } });
}
