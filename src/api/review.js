/** @returns {Promise<import('./schema').components['schemas']['ReviewPageOutput']>} */
export const fetchReviewItems = (client, params) => client.get('/editor/review', { params });

export const resolveFeedback = (client, id) => client.post(`/editor/feedback/${id}/resolution`);
