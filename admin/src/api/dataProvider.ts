import {MAX_PAGE_NUMBER} from '@miette/domain/operator';
import type {DataProvider, DeleteParams, RaRecord} from 'react-admin';
import {sendOperatorRequest} from './apiClient';

/** Maps each react-admin resource to `/operator/<resource>`. The server decides the order of a list. */
export const dataProvider: DataProvider = {
    async getList(resource, {pagination = {page: 1, perPage: 25}, filter}) {
        const query = new URLSearchParams({...filter, ...pagination});
        const response = await sendOperatorRequest('GET', `/${resource}?${query}`);
        const {items, hasNextPage} = await response.json();
        return {
            data: items,
            pageInfo: {
                hasPreviousPage: pagination.page > 1,
                hasNextPage: hasNextPage && pagination.page < MAX_PAGE_NUMBER,
            },
        };
    },
    async getOne(resource, {id}) {
        const response = await sendOperatorRequest('GET', `/${resource}/${id}`);
        return {data: await response.json()};
    },
    async create(resource, {data}) {
        const response = await sendOperatorRequest('POST', `/${resource}`, data);
        return {data: await response.json()};
    },
    async update(resource, {id, data}) {
        const response = await sendOperatorRequest('PUT', `/${resource}/${id}`, data);
        return {data: await response.json()};
    },
    async delete<Item extends RaRecord>(resource: string, {id}: DeleteParams<Item>) {
        await sendOperatorRequest('DELETE', `/${resource}/${id}`);
        return {data: {id} as Item};
    },
    async getMany(resource, {ids}) {
        const results = await Promise.all(ids.map(id => dataProvider.getOne(resource, {id})));
        return {data: results.map(result => result.data)};
    },
    getManyReference(resource, {target, id, filter, pagination}) {
        return dataProvider.getList(resource, {pagination, filter: {...filter, [target]: id}});
    },
    async updateMany(resource, {ids, data}) {
        await Promise.all(ids.map(id => dataProvider.update(resource, {id, data, previousData: {id}})));
        return {data: ids};
    },
    async deleteMany(resource, {ids}) {
        await Promise.all(ids.map(id => dataProvider.delete(resource, {id})));
        return {data: ids};
    },
};
