import {Button, type ButtonProps} from '@mui/material';
import {useState, type ReactElement, type ReactNode} from 'react';

interface DialogButtonProps extends ButtonProps {
    renderDialog: (closeDialog: () => void) => ReactNode;
}

/** Mounts the dialog only while it is open, so that its form is reset each time. */
export function DialogButton({renderDialog, ...buttonProps}: DialogButtonProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Button variant="outlined" onClick={() => setIsOpen(true)} {...buttonProps} />
            {isOpen && renderDialog(() => setIsOpen(false))}
        </>
    );
}
