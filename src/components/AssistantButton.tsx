import { useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAssistantStore } from '../state/assistant';
import type { TabRoutes } from '../types/navigation';
import { IconButton } from './UI/IconButton';

export function AssistantButton(): ReactNode {
  const { name } = useRoute<RouteProp<TabRoutes>>();
  const open = useAssistantStore((state) => state.open);
  return (
    <IconButton icon="sparkles" tone="secondary" label="Assistant" onPress={() => open(name)} />
  );
}
