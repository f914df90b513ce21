import { Button, Card, IconTile, Row, Text } from '../../../components/ui';

/** A failed check or a tip. `action` holds the props of its button. */
export default function AdviceCard({ icon, tone, title, text, action }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      </Row>
      <Text color="textMuted">{text}</Text>
      {action && <Button variant="secondary" size="medium" {...action} />}
    </Card>
  );
}
