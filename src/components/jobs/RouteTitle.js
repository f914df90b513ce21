import { formatRoute } from '../../domain/jobText';
import { Icon, Row, Text } from '../ui';

/** "eMalahleni → Richards Bay" */
export default function RouteTitle({ job, variant = 'subheading', color = 'text' }) {
  return (
    <Row accessible role="heading" aria-label={formatRoute(job)} canWrap style={{ rowGap: 0 }}>
      <Text variant={variant} color={color}>
        {job.loading.town}
      </Text>
      <Icon name="arrow-forward" size={17} color={color} />
      <Text variant={variant} color={color}>
        {job.offloading.town}
      </Text>
    </Row>
  );
}
