export const createEmptyResponse = () => new Response(null, { status: 204 });
