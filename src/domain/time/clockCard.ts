export type ClockCardProps = {
  caption: string;
  value: string;
  details: string[];
  /** The other time zones of a region. */
  rows?: { label: string; value: string }[];
};
