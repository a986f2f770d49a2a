import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

export const POST_TYPE_ICONS = {
  engage: MessageCircle,
  soft_sell: ShoppingBag,
  story: BookOpen,
  teach: GraduationCap,
};
