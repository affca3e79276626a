import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { useImageUri } from '@/hooks/useImageUri';
import type { Mare } from '@/models/mare';

interface MareAvatarProps {
  readonly mare: Mare;
  readonly size?: number;
}

export function MareAvatar({ mare, size }: MareAvatarProps): ReactNode {
  return <Avatar name={mare.name} photoUri={useImageUri(mare.photo, 'thumbnail')} size={size} />;
}
