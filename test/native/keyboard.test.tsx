import { showToast, ToastHost } from "@homesum/components/feedback/toast.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { fireEvent, renderAsync, screen, within } from "@testing-library/react-native";
import { KeyboardAvoidingView, ScrollView, TextInput } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { runAndFlush } from "./support/flush.ts";

function renderWithInsets(element) {
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  return renderAsync(<SafeAreaInsetsContext value={insets}>{element}</SafeAreaInsetsContext>);
}

test("a toast avoids the keyboard", async () => {
  await renderWithInsets(<ToastHost />);
  await runAndFlush(() => showToast("Saved"));
  expect(
    within(screen.UNSAFE_getByType(KeyboardAvoidingView)).getByText("Saved"),
  ).toBeOnTheScreen();
});

describe("when the keyboard shrinks a screen to 300 points", () => {
  let scrollView;

  beforeEach(async () => {
    await renderWithInsets(<Screen />);
    scrollView = screen.UNSAFE_getByType(ScrollView);
  });

  function openKeyboard({ inputTop, inputHeight }) {
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 358, inputHeight),
    });
    fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 300 } } });
  }

  test("a covered input scrolls into view", () => {
    openKeyboard({ inputTop: 500, inputHeight: 56 });
    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 288, animated: false });
  });

  test("an input taller than the viewport keeps its top edge in view", () => {
    openKeyboard({ inputTop: 500, inputHeight: 400 });
    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 500, animated: false });
  });

  test("a visible input causes no scroll", () => {
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 400 } } });
    openKeyboard({ inputTop: 500, inputHeight: 56 });
    expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
  });
});
