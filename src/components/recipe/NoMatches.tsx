import { IllustratedMessage } from '../feedback';

interface NoMatchesProps {
  isLoaded: boolean;
}

export function NoMatches({ isLoaded }: NoMatchesProps) {
  return isLoaded ? (
    <IllustratedMessage
      artwork="recipes"
      title="No recipes match"
      message="Try fewer words from the title."
    />
  ) : (
    <IllustratedMessage artwork="recipes" title="Opening your recipes…" />
  );
}
