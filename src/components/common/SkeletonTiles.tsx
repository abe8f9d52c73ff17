import { Card } from './Card';
import { Grid } from './Grid';
import { Skeleton } from './Skeleton';

export function SkeletonTiles({ tileCount = 6 }: { tileCount?: number }) {
  return (
    <Grid minItemWidth={104}>
      {Array.from({ length: tileCount }, (_, index) => (
        <Card key={index}>
          <Skeleton width="55%" />
          <Skeleton width="85%" height={20} />
        </Card>
      ))}
    </Grid>
  );
}
