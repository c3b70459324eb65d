import { useWindowDimensions } from 'react-native';

const NARROW_PT = 360;
const SHORT_PT = 700;

/** Whether this is a small phone, where figures step down a size. */
export function useCompact(): boolean {
  const { width, height } = useWindowDimensions();
  return width < NARROW_PT || height < SHORT_PT;
}
