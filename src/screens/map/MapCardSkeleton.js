import { Row, Skeleton, SkeletonGroup } from '../../components/ui';
import { sizes } from '../../theme/tokens';
import MapCard from './MapCard';

export default function MapCardSkeleton() {
  return (
    <MapCard>
      <SkeletonGroup>
        <Skeleton width="60%" height={sizes.iconTile} />
        <Row justify="space-between">
          <Skeleton width="28%" height={sizes.iconTile} />
          <Skeleton width="28%" height={sizes.iconTile} />
          <Skeleton width="28%" height={sizes.iconTile} />
        </Row>
        <Skeleton width="70%" />
        <Skeleton height={sizes.touchTarget} />
      </SkeletonGroup>
    </MapCard>
  );
}
