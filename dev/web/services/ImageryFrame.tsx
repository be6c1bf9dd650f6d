import type { ImageryViewProps } from '@/services/lookups';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

export function ImageryFrame({ url, onLoad }: ImageryViewProps) {
  return (
    <iframe
      title="Street imagery"
      src={url}
      style={FRAME_STYLE}
      onLoad={onLoad}
    />
  );
}
