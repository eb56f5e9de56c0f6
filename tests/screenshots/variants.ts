export type Device = 'phone' | 'tablet';

export interface Variant {
  name: string;
  device: Device;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale?: number;
}

/** A scenario runs once for each device, and each capture takes all of that device's variants. */
export const VARIANTS: Variant[] = [
  { name: 'light', device: 'phone', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark', device: 'phone', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'small', device: 'phone', colorScheme: 'light', viewport: { width: 360, height: 640 } },
  {
    name: 'large-text',
    device: 'phone',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
    fontScale: 2,
  },
  { name: 'tablet', device: 'tablet', colorScheme: 'dark', viewport: { width: 1180, height: 820 } },
  {
    name: 'tablet-portrait',
    device: 'tablet',
    colorScheme: 'light',
    viewport: { width: 820, height: 1180 },
  },
];
