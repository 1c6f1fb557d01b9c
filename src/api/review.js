export const resolveFeedback = (client, id) => client.post(`/editor/feedback/${id}/resolution`);
