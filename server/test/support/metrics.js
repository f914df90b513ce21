export async function fetchMetrics({ metricsUrl }) {
  const response = await fetch(metricsUrl);
  return response.text();
}
