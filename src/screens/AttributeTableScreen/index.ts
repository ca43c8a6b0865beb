export type {AttributeTableScreenParams} from './AttributeTableScreen';
export {AttributeTableScreen} from './AttributeTableScreen';
