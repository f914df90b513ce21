import { sizes, spacing } from '../../theme/tokens';
import Column from './Column';
import Row from './Row';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

/**
 * The loading state of a list of ItemRows.
 *
 *   <RowGroupSkeleton rowCount={4} />
 */
export default function RowGroupSkeleton({ rowCount = 5 }) {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: rowCount }, (value, index) => (
          <Row key={index} gap="md" style={{ paddingVertical: spacing.md }}>
            <Skeleton width={sizes.iconTile} height={sizes.iconTile} />
            <Column flex={1} gap="sm">
              <Skeleton width="55%" />
              <Skeleton width="80%" height={10} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
