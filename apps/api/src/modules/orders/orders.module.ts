import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module.ts';
import { TariffsModule } from '../tariffs/tariffs.module.ts';
import { OrderEntryController } from './order-entry.controller.ts';
import { OrdersController } from './orders.controller.ts';
import { ContactsRepository } from './services/contacts.repository.ts';
import { ContactsService } from './services/contacts.service.ts';
import { OrderEditsService } from './services/order-edits.service.ts';
import { OrderEntryService } from './services/order-entry.service.ts';
import { OrderEventsRepository } from './services/order-events.repository.ts';
import { OrderIntakeService } from './services/order-intake.service.ts';
import { OrderLinksRepository } from './services/order-links.repository.ts';
import { OrderListService } from './services/order-list.service.ts';
import { OrderSearchRepository } from './services/order-search.repository.ts';
import { OrderTalliesRepository } from './services/order-tallies.repository.ts';
import { OrdersRepository } from './services/orders.repository.ts';
import { OrdersService } from './services/orders.service.ts';

const services = [
  ContactsService,
  OrderEditsService,
  OrderIntakeService,
  OrderListService,
  OrdersService,
];

@Module({
  imports: [CompanyModule, PlacesModule, SubscriptionsModule, TariffsModule],
  controllers: [OrderEntryController, OrdersController],
  providers: [
    ...services,
    ContactsRepository,
    OrderEntryService,
    OrderEventsRepository,
    OrderLinksRepository,
    OrderSearchRepository,
    OrdersRepository,
    OrderTalliesRepository,
  ],
  exports: services,
})
export class OrdersModule {}
