import { AppText } from './AppText';

const VARIANTS = {
  regular: { variant: 'title' },
  subtle: { variant: 'secondary', weight: 'semibold', color: 'foreground-secondary' },
};

export function SectionHeading({ title, variant = 'regular', className = '' }) {
  return (
    <AppText role="heading" aria-level={2} className={`px-1 ${className}`} {...VARIANTS[variant]}>
      {title}
    </AppText>
  );
}
