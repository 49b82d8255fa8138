import {FakeClock} from '../../test/FakeClock';
import {NoticeStore} from './NoticeStore';
import {SaveStore} from './SaveStore';

it('keeps only the notices with "Undo" after dismissPassiveNotices', () => {
  const store = new NoticeStore(new FakeClock(), new SaveStore());
  store.showNotice('Session saved');
  store.showNotice('Point deleted', jest.fn());

  store.dismissPassiveNotices();

  expect(store.notices.map(notice => notice.message)).toEqual(['Point deleted']);
});
